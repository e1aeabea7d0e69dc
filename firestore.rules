rules_version = '2';

// A client writes only the documents that its user owns. Shared content, roles and jobs are written
// by Cloud Functions, which check the caller's role. Anything not matched here is refused.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted user's ID token stays valid for an hour, but their user document is gone at once.
    function isLiveUser() {
      return request.auth != null
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isCaller(userId) {
      return isLiveUser() && request.auth.uid == userId;
    }

    function getMembership(threadId) {
      return get(/databases/$(database)/documents/memberships/$(threadId + '_' + request.auth.uid)).data;
    }

    function isMember(threadId) {
      let membership = getMembership(threadId);
      return isLiveUser() && membership.removedAt == null && membership.deletedAt == null;
    }

    function hasExactKeys(fields, keys) {
      return fields.keys().hasAll(keys) && fields.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    match /users/{userId} {
      function isValidAvatarUrl(avatarUrl) {
        return avatarUrl == null
          || (isText(avatarUrl, 8192)
            && avatarUrl.matches('data:image/(jpeg|png|webp);base64,[A-Za-z0-9+/]+=*'));
      }

      function isValidNotificationSettings(settings) {
        return hasExactKeys(settings, ['message', 'mention', 'assignment', 'comment'])
          && settings.values().hasOnly([true, false]);
      }

      function isValidUpdate(user) {
        let changedKeys = user.diff(resource.data).affectedKeys();
        return changedKeys.hasOnly(['displayName', 'avatarUrl', 'notificationSettings'])
          && (!('displayName' in changedKeys)
            || (isText(user.displayName, 80) && user.displayName.trim() != ''))
          && isValidAvatarUrl(user.avatarUrl)
          && isValidNotificationSettings(user.notificationSettings);
      }

      // Readable when missing, which is how a device learns that its account was deleted.
      allow get: if request.auth.uid == userId;
      allow update: if request.auth.uid == userId && isValidUpdate(request.resource.data);
    }

    match /contacts/{contactId} {
      function isOwnId() {
        return isCaller(contactId.split('_')[0]);
      }

      function isValidContact(contact) {
        return hasExactKeys(contact, ['id', 'ownerId', 'name', 'email', 'source'])
          && contact.id == contactId
          && contact.ownerId == request.auth.uid
          && isText(contact.name, 200)
          && isText(contact.email, 254)
          && contact.email.matches('[^@\\s]+@[^@\\s]+')
          && contact.source in ['manual', 'vcf', 'csv'];
      }

      allow list: if isCaller(resource.data.ownerId);
      allow get, delete: if isOwnId();
      allow create, update: if isOwnId() && isValidContact(request.resource.data);
    }

    match /deviceTokens/{token} {
      function isValidDeviceToken(deviceToken) {
        return hasExactKeys(deviceToken, ['userId', 'platform', 'token'])
          && deviceToken.token == token
          && token.matches('[A-Za-z0-9_-]{16,128}')
          && deviceToken.platform in ['ios', 'android', 'web'];
      }

      function isUnusedOrOwn() {
        return isLiveUser() && (resource == null || resource.data.userId == request.auth.uid);
      }

      allow read: if isCaller(resource.data.userId);
      allow delete: if isUnusedOrOwn();
      allow create, update: if isUnusedOrOwn()
        && request.resource.data.userId == request.auth.uid
        && isValidDeviceToken(request.resource.data);
    }

    // The Inbox query filters on memberIds, which a deleted thread reduces to its owner.
    match /threads/{threadId} {
      allow read: if isLiveUser() && request.auth.uid in resource.data.memberIds;
    }

    match /memberships/{membershipId} {
      allow read: if isCaller(resource.data.userId) || isMember(resource.data.threadId);
    }

    match /invitations/{invitationId} {
      allow read: if isMember(resource.data.threadId)
        && getMembership(resource.data.threadId).role == 'owner';
    }

    match /{collection}/{documentId} {
      allow read: if collection in [
          'blocks', 'sheets', 'cells', 'cellChunks', 'cellComments', 'blockComments',
          'tasks', 'messages', 'changeLog'
        ]
        && isMember(resource.data.threadId);

      allow read: if collection in ['importJobs', 'exportJobs', 'pushNotifications']
        && isCaller(resource.data.userId);
    }
  }
}
