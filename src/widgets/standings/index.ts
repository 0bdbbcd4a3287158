export { Podium } from './ui/podium';
export { StandingRow } from './ui/standing-row';
export { StandingRowsSkeleton } from './ui/standing-rows-skeleton';
