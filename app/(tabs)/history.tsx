export { ErrorBoundary } from '@/components/shell/ErrorBoundary';
export { HistoryScreen as default } from '@/components/history/HistoryScreen';
