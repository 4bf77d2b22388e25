export { ErrorBoundary } from '@/components/shell/ErrorBoundary';
export { StatisticsScreen as default } from '@/components/statistics/StatisticsScreen';
