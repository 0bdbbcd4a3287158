export { Podium } from './ui/podium';
export { StandingRow } from './ui/standing-row';
