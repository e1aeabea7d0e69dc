export { requestCode } from './auth/requestCode';
export { verifyCode } from './auth/verifyCode';
export { importContacts } from './contacts/importContacts';
export { exportThread } from './export';
export { addMember } from './members/addMember';
export { copyProfileToMemberships } from './members/copyProfile';
export {
  leaveThread,
  removeMember,
  setMemberRole,
  withdrawInvitation,
} from './members/manageMembers';
export { deleteThread, restoreThread } from './members/trash';
export { applyOperations } from './operations';
export { deleteAccount, eraseDeletedAccount } from './retention/deleteAccount';
export { purgeExpiredData } from './retention/purgeExpiredData';
export { cancelImport, importFile, purgeAbandonedImports } from './import';
