import { z } from 'zod';
import {
  selectChallenges,
  toChallenge,
  type ChallengeRow,
} from '../../features/challenges/challenges.js';
import { MAX_THEME_LENGTH, MAX_TITLE_LENGTH } from '../../features/moderation/challenge-actions.js';
import { DEFAULT_LOCALE } from '../../locales/locale.js';
import { ActionForm } from '../components/forms.js';
import { Layout } from '../components/layout.js';
import { definePage } from '../define-page.js';
import { formatDateRange } from '../format.js';

function WeekForm({ challenge }: { challenge: ChallengeRow }) {
  const { id, weekNumber, title, theme } = toChallenge(challenge, DEFAULT_LOCALE);
  const isEdited = challenge.customTitle !== null || challenge.customTheme !== null;
  return (
    <ActionForm action={`/console/weeks/${id}`} class="card stack">
      <div>
        <h2>Week {weekNumber}</h2>
        <p class="secondary">
          {formatDateRange(challenge.opensAt, challenge.closesAt)}{' '}
          {isEdited && <span class="tag">Edited</span>}
        </p>
      </div>
      <label class="field">
        Title
        <input name="title" value={title} maxLength={MAX_TITLE_LENGTH} />
      </label>
      <label class="field">
        Theme
        <textarea name="theme" rows={2} value={theme} maxLength={MAX_THEME_LENGTH} />
      </label>
      <button class="button primary">Save week {weekNumber}</button>
    </ActionForm>
  );
}

export const weeksPage = definePage('/weeks', z.object({}), async (_input, { database }) => {
  const challenges = await selectChallenges(database)
    .where('status', '=', 'scheduled')
    .orderBy('weekNumber')
    .execute();
  return (
    <Layout
      title="Scheduled weeks"
      section="Weeks"
      lead="Your own text is shown as typed in every language. Empty a field to bring back the translated one."
    >
      <div class="columns">
        {challenges.map((challenge) => (
          <WeekForm challenge={challenge} />
        ))}
      </div>
    </Layout>
  );
});
