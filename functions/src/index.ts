export { requestCode } from './auth/requestCode';
export { verifyCode } from './auth/verifyCode';
export { addMember } from './members/addMember';
export { copyProfileToMemberships } from './members/copyProfile';
export {
  leaveThread,
  removeMember,
  setMemberRole,
  withdrawInvitation,
} from './members/manageMembers';
export { deleteThread, restoreThread } from './members/trash';
export { deleteAccount, eraseDeletedAccount } from './retention/deleteAccount';
export { purgeExpiredData } from './retention/purgeExpiredData';
