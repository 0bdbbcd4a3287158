import type { UserRow } from '../queries/content.js';
import { ActionButton, ConfirmedAction } from './forms.js';

function SuspensionActions({ user, path }: { user: UserRow; path: string }) {
  if (user.suspendedAt) {
    return (
      <>
        <ActionButton action={`${path}/reinstate`} label="Reinstate" variant="primary" />
        <ConfirmedAction
          action="/console/vote-fraud"
          label="Remove votes"
          confirmLabel="Confirm vote fraud"
        >
          <input type="hidden" name="userIds" value={user.userId} />
          <p>Removes this baker’s votes of this week, for good.</p>
        </ConfirmedAction>
      </>
    );
  }
  return (
    <ConfirmedAction action={`${path}/suspend`} label="Suspend" confirmLabel="Confirm suspension">
      <p>Signs the baker out, refuses their sign-in and hides their entry of this week.</p>
      <label class="checkbox">
        <input type="checkbox" name="isVoteFraud" /> Vote fraud: also remove their votes of this
        week, for good
      </label>
    </ConfirmedAction>
  );
}

export function BakerActions({ user }: { user: UserRow }) {
  const path = `/console/bakers/${user.userId}`;
  return (
    <>
      <SuspensionActions user={user} path={path} />
      {user.handle && (
        <ConfirmedAction
          action={`${path}/reset-handle`}
          label="Reset handle"
          confirmLabel="Confirm reset"
        >
          <p>Replaces @{user.handle} with a neutral handle. The baker can then choose any other.</p>
        </ConfirmedAction>
      )}
      {user.avatarKey && (
        <ConfirmedAction
          action={`${path}/reset-avatar`}
          label="Remove photo"
          confirmLabel="Confirm removal"
        >
          <p>Deletes the profile photo for good.</p>
        </ConfirmedAction>
      )}
      <ConfirmedAction
        action={`${path}/delete`}
        label="Delete account"
        confirmLabel="Delete for good"
      >
        <p>
          Only at the baker’s own request. Their profile, photos and comments cannot be brought
          back.
        </p>
        <label class="field">
          Type the handle or email to confirm
          <input name="confirmation" required autocomplete="off" autocapitalize="none" />
        </label>
      </ConfirmedAction>
    </>
  );
}
