import koffi from 'koffi';
import workerpool from 'workerpool';

workerpool.worker({ reset: () => koffi.load('libsnapdue-missing.so') });
