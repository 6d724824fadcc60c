rules_version = '2';

// Anything not allowed below is denied. Cloud Functions write all shared state and bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // Fails, and so denies, for a caller who is signed out, has no profile yet or was deleted.
    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getDonation(donationId) {
      return get(/databases/$(database)/documents/donations/$(donationId)).data;
    }

    // A deleted user's ID token stays valid for up to an hour, so the owner's id is taken from the profile.
    function isOwner(userId) {
      return getProfile().id == userId;
    }

    function isStaff() {
      return getProfile().role in ['npo_admin', 'npo_member'];
    }

    function isMemberOf(orgId) {
      return orgId != null && getProfile().orgId == orgId;
    }

    function isStaffOf(orgId) {
      return isMemberOf(orgId) && isStaff();
    }

    function isStaffOrDriverOf(orgId, driverId) {
      return isMemberOf(orgId) && (isStaff() || isUser(driverId));
    }

    function canReadDonation(donation) {
      return isOwner(donation.donorId)
        || isStaffOrDriverOf(donation.orgId, donation.driverId)
        || (donation.status == 'open' && isStaff());
    }

    function canReadPhoto(photo) {
      return photo.kind == 'proof'
        ? getProfile().id in photo.donorIds || isStaffOrDriverOf(photo.orgId, photo.ownerId)
        : isOwner(photo.ownerId) || canReadDonation(getDonation(photo.donationId));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isValidPreferences(preferences) {
      return preferences.keys().hasOnly(['unitSystem', 'mutedNotificationTypes'])
        && preferences.unitSystem in ['metric', 'imperial']
        && preferences.mutedNotificationTypes.size() <= 10
        && preferences.mutedNotificationTypes.hasOnly([
          'donation_nearby', 'matched', 'assigned', 'picked_up', 'delivered', 'cancelled', 'expiring',
          'plan_changed', 'needs_attention', 'pickup_reminder'
        ]);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      // An owner may clear the push token. Setting one is an operation, which also takes it from any other account.
      allow update: if isUser(userId)
        && changesOnly(['preferences', 'pushToken'])
        && isValidPreferences(request.resource.data.preferences)
        && request.resource.data.pushToken in [null, resource.data.pushToken];
    }

    match /organizations/{orgId} {
      allow get: if isMemberOf(orgId);

      match /members/{memberId} {
        allow read: if isStaffOrDriverOf(orgId, memberId);
      }
    }

    match /invites/{inviteCode} {
      allow read: if isMemberOf(resource.data.orgId) && getProfile().role == 'npo_admin';
    }

    match /donations/{donationId} {
      allow read: if canReadDonation(resource.data);
    }

    match /donationContacts/{donationId} {
      allow get: if isOwner(resource.data.donorId) || isStaffOrDriverOf(resource.data.orgId, resource.data.driverId);
    }

    match /donationSeries/{seriesId} {
      allow read: if isOwner(resource.data.donorId);
    }

    match /statusEvents/{eventId} {
      allow read: if isOwner(resource.data.donorId)
        || isStaffOf(resource.data.orgId)
        || (isMemberOf(resource.data.orgId) && isUser(getDonation(resource.data.donationId).driverId));
    }

    match /routes/{routeId} {
      allow read: if isStaffOrDriverOf(resource.data.orgId, resource.data.driverId);
    }

    match /photos/{photoId} {
      allow get: if canReadPhoto(resource.data);
    }

    match /thumbnails/{photoId} {
      allow get: if canReadPhoto(resource.data);
    }

    match /reports/{reportId} {
      allow read: if isStaffOf(resource.data.orgId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId) && changesOnly(['readAt']) && request.resource.data.readAt is int;
    }

    match /deliveries/{donationId} {
      allow read: if isOwner(resource.data.donorId) || isStaffOf(resource.data.orgId);
    }

    match /yearlyTotals/{totalsId} {
      allow read: if isOwner(resource.data.donorId) || isStaffOf(resource.data.orgId);
    }

    match /impactTotals/{totalsId} {
      allow read: if isOwner(resource.data.ownerId) || isStaffOf(resource.data.ownerId);
    }
  }
}
