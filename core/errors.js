import { LIMITS } from './limits.js';

/** Every refusal the server can give: code → [HTTP status, English message]. */
export const ERRORS = {
  invalid_input: [400, 'Something in the request is not valid.'],
  malformed_request: [400, 'The request could not be read.'],
  unknown_op: [400, 'The server does not know this operation.'],
  unknown_field: [400, 'The server does not know a field of this operation.'],
  unauthorized: [401, 'Sign in again.'],
  wrong_credentials: [401, 'Wrong e-mail or password.'],
  wrong_password: [403, 'Wrong password.'],
  wrong_reset_code: [403, 'The reset code is wrong or has expired.'],
  sign_up_closed: [403, 'Signing up on this server needs a valid invite to this e-mail.'],
  forbidden: [403, 'Your role does not allow this.'],
  not_a_member: [403, 'You are not a member of this workspace.'],
  not_assigned: [403, 'This turnover is not assigned to you.'],
  not_found: [404, 'This does not exist, or you cannot see it.'],
  email_taken: [409, 'An account with this e-mail already exists.'],
  id_taken: [409, 'This id is already in use.'],
  already_member: [409, 'Already a member'],
  already_invited: [409, 'This e-mail already has a pending invite.'],
  invite_code_wrong: [403, 'The invite code is wrong.'],
  invite_expired: [410, 'The invite has expired. Ask your host for a new code.'],
  owner_protected: [409, 'The owner cannot be removed or given another role.'],
  owns_workspace: [409, 'Hand over or delete your workspace first.'],
  name_mismatch: [400, 'The name does not match the workspace.'],
  workspace_deleted: [409, 'This workspace is being deleted.'],
  property_deleted: [409, 'This property has been deleted.'],
  property_purged: [410, `This property was deleted over ${LIMITS.graceDays} days ago.`],
  turnover_in_progress: [
    409,
    'A turnover at this property is in progress, or waits for review or fixes.',
  ],
  checklist_empty: [409, 'Add at least one checklist item first.'],
  checklist_full: [409, `A checklist holds at most ${LIMITS.checklistItems} items.`],
  invalid_assignee: [409, 'This person is not an active member with the right role.'],
  invalid_transition: [409, 'The turnover has moved on, so this step no longer applies.'],
  stale_round: [409, 'This belongs to another round of the turnover.'],
  superseded: [409, 'Another reviewer made a later decision on this item.'],
  turnover_cancelled: [409, 'This turnover has been cancelled.'],
  turnover_sealed: [409, 'This turnover is approved and can no longer change.'],
  turnover_not_approved: [409, 'This turnover has not been approved.'],
  items_pending: [409, 'Some required items still need a photo or N/A.'],
  photo_required: [409, 'This item needs a photo.'],
  photos_waiting: [409, 'Some photos are still waiting to upload.'],
  flagged_since: [
    409,
    'Another reviewer has flagged an item since. Look at it, then decide again.',
  ],
  cleaner_gone: [
    409,
    'The cleaner can no longer clean here. A host has to reassign the turnover first.',
  ],
  nothing_to_fix: [409, 'Flag at least one item first.'],
  too_many_photos: [409, `An issue holds at most ${LIMITS.issuePhotos} photos.`],
  issue_without_photo: [409, 'A damage report needs an issue with a photo.'],
  too_many_workspaces: [
    409,
    `An account belongs to at most ${LIMITS.workspacesPerAccount} workspaces.`,
  ],
  too_many_invites: [409, `At most ${LIMITS.pendingInvites} invites can be pending.`],
  team_full: [
    409,
    `A team has at most ${LIMITS.members} members, and ${LIMITS.membersEver} with former ones.`,
  ],
  too_many_properties: [409, `A workspace holds at most ${LIMITS.properties} properties.`],
  too_many_rooms: [409, `A checklist holds at most ${LIMITS.checklistRooms} rooms.`],
  too_many_planned: [409, `A property has at most ${LIMITS.plannedTurnovers} scheduled turnovers.`],
  property_full: [
    409,
    `A property ever has at most ${LIMITS.checklistRowsEver} rooms, as many items and ${LIMITS.turnoversEver} turnovers.`,
  ],
  photos_full: [
    409,
    `A turnover holds ${LIMITS.turnoverPhotos} photos and an item or issue ${LIMITS.photosPerSubject}, at most half from one person.`,
  ],
  too_many_issues: [
    409,
    `A turnover holds ${LIMITS.turnoverIssues} issues and a property ${LIMITS.propertyIssues}, at most half from one person.`,
  ],
  timeline_full: [
    409,
    `A timeline holds ${LIMITS.turnoverEvents} entries, at most half from one person.`,
  ],
  notes_full: [
    409,
    `A turnover's notes hold ${LIMITS.turnoverNoteCharacters} characters, at most half from one person.`,
  ],
  too_many_links: [
    409,
    `A turnover ever has at most ${LIMITS.turnoverLinks} links, and a workspace ${LIMITS.linksEver}.`,
  ],
  photo_unknown: [404, 'The server has no record of this photo. Send its photo.add first.'],
  photo_mismatch: [409, 'The file or its capture time differs from the record of this photo.'],
  photo_not_arrived: [404, 'This photo has not been uploaded yet.'],
  photo_damaged: [500, 'The stored photo is missing or unreadable.'],
  not_jpeg: [415, 'The photo must be a JPEG.'],
  photo_too_large: [413, 'A photo is at most 5 MB.'],
  photo_too_many_pixels: [413, `A photo is at most ${LIMITS.photoPixels} px on its long edge.`],
  too_many_ops: [413, `A push holds at most ${LIMITS.pushOps} ops.`],
  request_too_large: [413, 'A request is at most 2 MB.'],
  upload_incomplete: [408, 'The upload was cut short. Send it again.'],
  too_many_attempts: [429, `Too many attempts. Wait ${LIMITS.attemptWindowMinutes} minutes.`],
  server_error: [500, 'The server had a problem. Try again.'],
  storage_full: [507, "The server's disk is full. Try again later."],
};

export class Refusal extends Error {
  constructor(code, detail) {
    const [status, message] = ERRORS[code];
    super(detail ?? message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
  }

  toJSON() {
    return { code: this.code, message: this.message };
  }
}

export const ensure = (condition, code) => {
  if (!condition) throw new Refusal(code);
};
