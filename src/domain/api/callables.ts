import type { z } from 'zod';
import type {
  importContactsRequestSchema,
  ImportContactsResponse,
} from '../contacts/importRequest';
import type { importRequestSchema, ImportJob } from '../import/importJob';
import type {
  AddMemberResponse,
  addMemberRequestSchema,
  DoneResponse,
  removeMemberRequestSchema,
  RestoreThreadResponse,
  SetMemberRoleResponse,
  setMemberRoleRequestSchema,
  threadRequestSchema,
  withdrawInvitationRequestSchema,
} from './members';
import type {
  requestCodeRequestSchema,
  RequestCodeResponse,
  verifyCodeRequestSchema,
  VerifyCodeResponse,
} from './signIn';
import type { deleteAccountRequestSchema } from './user';

interface Contract<Schema, Response> {
  request: z.input<Schema>;
  response: Response;
}

/**
 * Request and response types by callable name. An outcome that a screen explains is a response.
 * Everything else is an error: `invalid-argument`, `unauthenticated` (signed out or deleted) or
 * `permission-denied` (not a member, or not the owner).
 */
export interface CallableContracts {
  requestCode: Contract<typeof requestCodeRequestSchema, RequestCodeResponse>;
  verifyCode: Contract<typeof verifyCodeRequestSchema, VerifyCodeResponse>;
  addMember: Contract<typeof addMemberRequestSchema, AddMemberResponse>;
  setMemberRole: Contract<typeof setMemberRoleRequestSchema, SetMemberRoleResponse>;
  removeMember: Contract<typeof removeMemberRequestSchema, DoneResponse>;
  withdrawInvitation: Contract<typeof withdrawInvitationRequestSchema, DoneResponse>;
  leaveThread: Contract<typeof threadRequestSchema, DoneResponse>;
  deleteThread: Contract<typeof threadRequestSchema, DoneResponse>;
  restoreThread: Contract<typeof threadRequestSchema, RestoreThreadResponse>;
  cancelImport: Contract<typeof importRequestSchema, ImportJob>;
  importContacts: Contract<typeof importContactsRequestSchema, ImportContactsResponse>;
  deleteAccount: Contract<typeof deleteAccountRequestSchema, DoneResponse>;
}
