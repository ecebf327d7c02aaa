rules_version = '2';

// A path that is not matched here is denied to every client. The limits mirror
// the schemas in domain/src, and firestore-tests/ checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function hasRole(role) {
      return isSignedIn() && request.auth.token.get('role', null) == role;
    }

    // Every write checks this, because a deleted user's token is valid for an
    // hour. Lookups of one path count once toward a batch's limit of 20.
    function hasLiveAccount() {
      return isSignedIn()
        && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // Never compared with request.time: a phone's clock may be wrong.
    function isInstant(value) {
      return value is int && isNumberBetween(value, 0, 9007199254740991);
    }

    // The last condition refuses a day that its month does not have.
    function isDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isUuid(value) {
      return value is string && value.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isMediaUrl(value) {
      return value is string && value.matches('/serveMedia/[0-9a-f]{32}');
    }

    // Reading a missing field is an error, which denies the request. So each
    // field that a validator reads directly is required.

    function isLocation(data) {
      return data.keys().hasOnly(['lat', 'lon', 'cityNameAr', 'cityNameEn'])
        && isNumberBetween(data.lat, -90, 90)
        && isNumberBetween(data.lon, -180, 180)
        && (data.cityNameAr == null || isText(data.cityNameAr, 1, 100))
        && (data.cityNameEn == null || isText(data.cityNameEn, 1, 100));
    }

    function isProfile(data) {
      return data.keys().hasOnly(['displayName', 'avatarUrl', 'language', 'timeZone',
          'location', 'climate', 'updatedAt'])
        && (!('displayName' in data) || isText(data.displayName, 2, 30))
        && (!('language' in data) || data.language in ['ar', 'en'])
        && (!('timeZone' in data) || isText(data.timeZone, 1, 64))
        && (data.get('avatarUrl', null) == null || isMediaUrl(data.avatarUrl))
        && (data.get('location', null) == null || isLocation(data.location))
        && data.get('climate', null) in [null, 'hotArid', 'mediterranean', 'temperate'];
    }

    function isSpace(data) {
      return data.keys().hasOnly(['name', 'type', 'outdoor', 'hasRainCover', 'addedAt',
          'createdAt', 'updatedAt'])
        && isText(data.name, 1, 40)
        && data.type in ['balcony', 'pots', 'rooftop', 'deck', 'farm']
        && data.outdoor is bool
        && data.hasRainCover is bool
        && isInstant(data.addedAt);
    }

    function isPostponement(data) {
      return data.keys().hasOnly(['at', 'untilDate'])
        && isInstant(data.at)
        && isDate(data.untilDate);
    }

    function isPlant(data) {
      return data.keys().hasOnly(['spaceId', 'catalogPlantId', 'nickname', 'plantedAt',
          'container', 'archived', 'addedAt', 'addedDate', 'initialWateredDate',
          'baseWaterDaysOverride', 'postponement', 'createdAt', 'updatedAt'])
        && isUuid(data.spaceId)
        && data.catalogPlantId.matches('[a-z0-9-]{1,64}')
        && (data.nickname == null || isText(data.nickname, 1, 40))
        && isDate(data.plantedAt)
        && data.container in ['small', 'medium', 'large', 'ground']
        && data.archived is bool
        && isInstant(data.addedAt)
        && isDate(data.addedDate)
        && (data.initialWateredDate == null || isDate(data.initialWateredDate))
        && (data.baseWaterDaysOverride == null
          || (data.baseWaterDaysOverride is int && isNumberBetween(data.baseWaterDaysOverride, 1, 30)))
        && (data.postponement == null || isPostponement(data.postponement));
    }

    // The fields that a care log's tombstone keeps.
    function hasStreakFields(data) {
      return data.type in ['water', 'fertilize', 'harvest']
        && isInstant(data.at)
        && isDate(data.localDate)
        && (data.earliestDueDate == null || isDate(data.earliestDueDate));
    }

    function isCareLog(data) {
      return data.keys().hasOnly(['userPlantId', 'type', 'at', 'localDate', 'earliestDueDate',
          'quantity', 'unit', 'note', 'createdAt', 'updatedAt'])
        && isUuid(data.userPlantId)
        && hasStreakFields(data)
        && (data.quantity == null || (isNumberBetween(data.quantity, 0, 100000) && data.quantity > 0))
        && data.unit in [null, 'g', 'kg', 'pieces']
        && (data.note == null || isText(data.note, 1, 300));
    }

    function isGrowthEntry(data) {
      return data.keys().hasOnly(['userPlantId', 'at', 'addedAt', 'heightCm', 'photoUrl', 'note',
          'createdAt', 'updatedAt'])
        && isUuid(data.userPlantId)
        && isDate(data.at)
        && isInstant(data.addedAt)
        && (data.heightCm == null || isNumberBetween(data.heightCm, 0, 1000))
        && (data.photoUrl == null || isMediaUrl(data.photoUrl))
        && (data.note == null || isText(data.note, 1, 300));
    }

    function isTombstone(data) {
      return data.keys().hasOnly(['deleted', 'updatedAt']) && data.deleted == true;
    }

    // Only the server writes the reason 'parentDeleted'.
    function isCareLogTombstone(data) {
      return data.keys().hasOnly(['deleted', 'deletionReason', 'type', 'at', 'localDate',
          'earliestDueDate', 'updatedAt'])
        && data.deleted == true
        && data.deletionReason in ['user', 'replaced']
        && hasStreakFields(data);
    }

    // Pulls page on updatedAt, so it must come from the server's clock.
    function hasServerUpdatedAt() {
      return request.resource.data.updatedAt == request.time;
    }

    // A retried create carries a new createdAt, so it cannot undo a later edit.
    function hasValidCreatedAt() {
      return request.resource.data.createdAt
        == (resource == null ? request.time : resource.data.createdAt);
    }

    // Of two care logs with one id, the greater `at` wins.
    function isNewOrLaterCareLog(data) {
      return resource == null
        || (data.at > resource.data.at && data.userPlantId == resource.data.userPlantId);
    }

    match /users/{uid} {
      // A tombstone is final, and no rule allows a hard delete.
      function canWriteRecord(id) {
        return isCaller(uid)
          && hasLiveAccount()
          && isUuid(id)
          && hasServerUpdatedAt()
          && (resource == null || !('deleted' in resource.data));
      }

      allow get: if isCaller(uid);
      allow create, update: if isCaller(uid) && hasLiveAccount() && hasServerUpdatedAt()
        && isProfile(request.resource.data);

      match /spaces/{id} {
        allow read: if isCaller(uid);
        allow create, update: if canWriteRecord(id)
          && (isTombstone(request.resource.data)
            || (isSpace(request.resource.data) && hasValidCreatedAt()));
      }

      match /plants/{id} {
        allow read: if isCaller(uid);
        allow create, update: if canWriteRecord(id)
          && (isTombstone(request.resource.data)
            || (isPlant(request.resource.data) && hasValidCreatedAt()));
      }

      match /careLogs/{id} {
        allow read: if isCaller(uid);
        allow create, update: if canWriteRecord(id)
          && (isCareLogTombstone(request.resource.data)
            || (isCareLog(request.resource.data) && hasValidCreatedAt()
              && isNewOrLaterCareLog(request.resource.data)));
      }

      match /growthEntries/{id} {
        allow read: if isCaller(uid);
        allow create, update: if canWriteRecord(id)
          && (isTombstone(request.resource.data)
            || (isGrowthEntry(request.resource.data) && hasValidCreatedAt()));
      }

      // Written only by the server.
      match /{collection}/{id} {
        allow read: if isCaller(uid)
          && collection in ['assistantMessages', 'badges', 'careDays', 'pointEvents', 'serverState'];
      }
    }

    // Written only by the server.
    match /{collection}/{id} {
      allow read: if isSignedIn() && collection in ['badges', 'catalogPlants', 'challengeEntries',
        'challenges', 'dailyTips', 'deliveryCities', 'products', 'profiles'];
    }

    match /leaderboards/{weekStart}/scores/{uid} {
      allow read: if isSignedIn();
    }

    function hasBlocked(blockerId, blockedUserId) {
      return exists(/databases/$(database)/documents/users/$(blockerId)/blockedUsers/$(blockedUserId));
    }

    function canInteractWith(uid) {
      return !hasBlocked(uid, request.auth.uid) && !hasBlocked(request.auth.uid, uid);
    }

    function hasPublicProfile(uid) {
      return exists(/databases/$(database)/documents/profiles/$(uid));
    }

    // What a like, a follow and a block share. A retried create is an update,
    // so their rules allow both.
    function isRelationWith(fieldNames) {
      return request.resource.data.keys().hasOnly(fieldNames.concat(['createdAt']))
        && request.resource.data.createdAt == request.time
        && hasLiveAccount();
    }

    function canReadContent(data) {
      return isSignedIn() && (hasRole('moderator') || data.hidden == false || isCaller(data.userId));
    }

    match /users/{uid}/blockedUsers/{blockedUserId} {
      allow read: if isCaller(uid);
      allow delete: if isCaller(uid) && hasLiveAccount();
      allow create, update: if isCaller(uid)
        && blockedUserId != uid
        && isText(blockedUserId, 1, 128)
        && request.resource.data.blockedUserId == blockedUserId
        && isRelationWith(['blockedUserId']);
    }

    match /follows/{id} {
      function isOwnFollow(data) {
        return isCaller(data.followerId)
          && data.followeeId != data.followerId
          && id == data.followerId + '_' + data.followeeId;
      }

      allow read: if isSignedIn();
      allow create, update: if isOwnFollow(request.resource.data)
        && isRelationWith(['followerId', 'followeeId'])
        && hasPublicProfile(request.resource.data.followeeId)
        && canInteractWith(request.resource.data.followeeId);
      // A retried delete finds no document.
      allow delete: if hasLiveAccount() && (resource == null || isCaller(resource.data.followerId));
    }

    match /posts/{postId} {
      function getPost() {
        return get(/databases/$(database)/documents/posts/$(postId)).data;
      }

      allow read: if canReadContent(resource.data);

      match /comments/{commentId} {
        allow read: if canReadContent(resource.data) && canReadContent(getPost());
      }

      match /likes/{uid} {
        allow read: if canReadContent(getPost());
        allow create, update: if isCaller(uid)
          && request.resource.data.userId == uid
          && request.resource.data.postId == postId
          && isRelationWith(['userId', 'postId'])
          && getPost().hidden == false
          && canInteractWith(getPost().userId);
        allow delete: if isCaller(uid) && hasLiveAccount();
      }
    }

    // One query finds the caller's likes for a whole page of posts.
    match /{parentPath=**}/likes/{uid} {
      allow list: if isCaller(resource.data.userId);
    }

    match /{collection}/{id} {
      allow read: if hasRole('moderator')
        && collection in ['moderationActions', 'moderationCases', 'reports', 'suspensions'];
    }

    match /suspensions/{uid} {
      allow get: if isCaller(uid);
    }

    match /deletedUsers/{uid} {
      allow get: if isCaller(uid);
    }

    match /orders/{id} {
      allow read: if hasRole('store') || isCaller(resource.data.userId);
    }
  }
}
