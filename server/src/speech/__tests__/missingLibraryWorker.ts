import koffi from 'koffi';
import { serveTasks } from '../../worker/serveTasks';

serveTasks({ reset: () => koffi.load('libsnapdue-missing.so') });
