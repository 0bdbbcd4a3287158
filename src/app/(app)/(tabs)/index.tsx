export { ChallengeHomeScreen as default } from '@/pages/home/ui/challenge-home-screen';
