import { removeModerator } from './features/moderation/moderators.js';
import { runModeratorCommand } from './moderator-command.js';

await runModeratorCommand('npm run remove-moderator -- <email>', async (database, email) => {
  await removeModerator(database, email);
  return `Removed moderator ${email}`;
});
