export { useDraft } from './useDraft';
export { useInbox, useIsOnline, useSyncStatus, useThread } from './useInbox';
export { useSubmit } from './useSubmit';
export { useEntities, useEntity, useLoadState, useMembers, useThreadView } from './useThreadView';
