export { HistoryScreen as default } from '../src/components/analysis/HistoryScreen';
