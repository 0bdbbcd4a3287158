import { accountDeletionRoutes } from '../features/account-deletion/routes.js';
import { codeRoutes } from '../features/auth/code-routes.js';
import { authRoutes } from '../features/auth/routes.js';
import { badgeRoutes } from '../features/badges/routes.js';
import { challengeRoutes } from '../features/challenges/routes.js';
import { commentRoutes } from '../features/comments/routes.js';
import { healthRoutes } from '../features/health/routes.js';
import { leaderboardRoutes } from '../features/leaderboard/routes.js';
import { legalRoutes } from '../features/legal/routes.js';
import { mediaRoutes } from '../features/media/routes.js';
import { notificationRoutes } from '../features/notifications/routes.js';
import { safetyRoutes } from '../features/safety/routes.js';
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
  ...commentRoutes,
  ...notificationRoutes,
  ...authRoutes,
  ...codeRoutes,
  ...userRoutes,
  ...accountDeletionRoutes,
  ...badgeRoutes,
  ...safetyRoutes,
  ...legalRoutes,
  ...healthRoutes,
];
