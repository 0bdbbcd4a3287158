export { useAcknowledgeBadges } from './hooks/use-acknowledge-badges';
