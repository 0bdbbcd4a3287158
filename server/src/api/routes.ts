import { authRoutes } from '../features/auth/routes.js';
import { badgeRoutes } from '../features/badges/routes.js';
import { challengeRoutes } from '../features/challenges/routes.js';
import { healthRoutes } from '../features/health/routes.js';
import { leaderboardRoutes } from '../features/leaderboard/routes.js';
import { mediaRoutes } from '../features/media/routes.js';
import { submissionRoutes } from '../features/submissions/routes.js';
import { userRoutes } from '../features/users/routes.js';
import { voteRoutes } from '../features/votes/routes.js';
import type { Route } from './define-route.js';

export const routes: Route[] = [
  ...submissionRoutes,
  ...leaderboardRoutes,
  ...voteRoutes,
  ...challengeRoutes,
  ...mediaRoutes,
  ...authRoutes,
  ...userRoutes,
  ...badgeRoutes,
  ...healthRoutes,
];
