import type { ComponentChildren } from 'preact';
import { parsePhotos } from '../../features/media/schemas.js';
import { formatCount } from '../format.js';
import type { CommentRow, SubmissionRow, UserRow } from '../queries/content.js';
import { ActionButton } from './forms.js';
import { Avatar, getPhotoUrl, TimeAgo, UserLink } from './labels.js';

/** What the queue adds to a card: its reports, and further buttons. */
type CardSlots = {
  children?: ComponentChildren;
  actions?: ComponentChildren;
  isReported?: boolean;
};

type CardProps = CardSlots & {
  user: UserRow;
  caption: ComponentChildren;
  photoKeys?: string[];
  isHidden?: boolean;
};

export function Card({ user, caption, photoKeys = [], isHidden, children, actions }: CardProps) {
  return (
    <article class="card item">
      {photoKeys.length > 0 && (
        <div class="photos">
          {photoKeys.map((key, index) => (
            <a href={getPhotoUrl(key, 'full')}>
              <img
                src={getPhotoUrl(key, index === 0 ? 'feed' : 'thumbnail')}
                alt={`Open photo ${index + 1} at full size`}
                loading="lazy"
              />
            </a>
          ))}
        </div>
      )}
      <div class="stack">
        <div class="row byline">
          <Avatar user={user} />
          <div>
            <UserLink user={user} /> {isHidden && <span class="tag alert">Hidden</span>}
            <p class="secondary">{caption}</p>
          </div>
        </div>
        {children}
        <div class="row">{actions}</div>
      </div>
    </article>
  );
}

type VisibilityButtonProps = { path: string; isHidden: boolean; isReported?: boolean };

function VisibilityButton({ path, isHidden, isReported }: VisibilityButtonProps) {
  if (isHidden) return <ActionButton action={`${path}/restore`} label="Restore" />;
  const variant = isReported ? 'primary' : 'destructive';
  return <ActionButton action={`${path}/hide`} label="Hide" variant={variant} />;
}

export function SubmissionCard({
  submission,
  children,
  actions,
  isReported,
}: CardSlots & { submission: SubmissionRow }) {
  const { id, weekNumber, voteCount, finalRank } = submission;
  const path = `/console/entries/${id}`;
  const isHidden = Boolean(submission.hidden);
  return (
    <Card
      user={submission}
      isHidden={isHidden}
      photoKeys={parsePhotos(submission.photosJson).map((photo) => photo.key)}
      caption={
        <>
          Entry · Week {weekNumber} · {finalRank !== null && `Rank ${finalRank} · `}
          <a href={path}>{formatCount(voteCount, 'vote')}</a>
        </>
      }
      actions={
        <>
          <VisibilityButton path={path} isHidden={isHidden} isReported={isReported} />
          {actions}
        </>
      }
    >
      <div>
        <p class="user-text">{submission.ingredients}</p>
        <p class="user-text secondary">{submission.description}</p>
      </div>
      {children}
    </Card>
  );
}

export function CommentCard({
  comment,
  children,
  actions,
  isReported,
}: CardSlots & { comment: CommentRow }) {
  const isHidden = Boolean(comment.hidden);
  return (
    <Card
      user={comment}
      isHidden={isHidden}
      caption={
        <>
          Comment on <a href={`/console/entries/${comment.submissionId}`}>an entry</a> ·{' '}
          <TimeAgo time={comment.createdAt} />
        </>
      }
      actions={
        <>
          <VisibilityButton
            path={`/console/comments/${comment.id}`}
            isHidden={isHidden}
            isReported={isReported}
          />
          {actions}
        </>
      }
    >
      <p class="user-text">{comment.body}</p>
      {children}
    </Card>
  );
}
