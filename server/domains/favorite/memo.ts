import type { MemoEdit } from '@kayoeru/contract/favorite';
import type { MemoVersion } from './model';

/** Decides between a stored memo and an edit. The later edit wins, and text that loses a conflict is kept. */
export function resolveMemo(stored: MemoVersion | undefined, edit: MemoEdit, now: Date): MemoVersion {
  // A clock that runs fast must not win every future conflict.
  const claimedTime = Math.min(Date.parse(edit.editedAt), now.getTime());
  const written = { text: edit.memo, editedAt: new Date(claimedTime), deviceId: edit.deviceId ?? null };
  if (!stored) return { ...written, displacedText: null };

  const storedTime = stored.editedAt.getTime();
  const sawStored = edit.basedOn ? Date.parse(edit.basedOn) === storedTime : false;
  const isSameDevice = edit.deviceId === stored.deviceId;
  const displace = (loser: string): string | null =>
    loser === '' || edit.memo === stored.text ? stored.displacedText : loser;

  if (claimedTime < storedTime && !sawStored) {
    return isSameDevice ? stored : { ...stored, displacedText: displace(edit.memo) };
  }

  // A device that showed no memo at all has not seen even its own, which was kept when the favourite was removed.
  const isUnseen = edit.basedOn === null || (edit.basedOn !== undefined && !sawStored && !isSameDevice);
  const isConflict = isUnseen && !edit.memo.includes(stored.text);
  const isRestoring = edit.memo === stored.displacedText;
  return {
    ...written,
    editedAt: new Date(sawStored ? Math.max(claimedTime, storedTime + 1) : claimedTime),
    displacedText: isConflict || isRestoring ? displace(stored.text) : stored.displacedText,
  };
}
