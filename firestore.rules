rules_version = '2';

// Whatever no rule allows is denied, and left to the functions. docs/architecture.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return signedIn() && request.auth.uid == userId;
    }

    // A deleted account's token stays valid for up to an hour.
    function writesAs(userId) {
      return isUser(userId) && !exists(
        /databases/$(database)/documents/deletedAccounts/$(hashing.sha256(userId).toHexString().lower())
      );
    }

    // The stored role, since a token's claim can be an hour old too.
    function hasRole(role) {
      return signedIn()
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == role;
    }

    function experience(id) {
      return get(/databases/$(database)/documents/experiences/$(id)).data;
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isPosition(lat, lon) {
      return lat is number && math.abs(lat) <= 90 && lon is number && math.abs(lon) <= 180;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
    }

    function isCategory(value) {
      return value in ['nocturism', 'wellness', 'underground', 'food', 'outdoors', 'arts', 'other'];
    }

    // Nobody can claim a file that someone else uploaded.
    function isOwnFileOrNone(key) {
      return key == '' || (
        isText(key, 1, 300)
        && key.matches('[^/]+/[A-Za-z0-9][A-Za-z0-9._-]*')
        && key.split('/')[0] == request.auth.uid
      );
    }

    match /users/{userId} {
      function isValid(user) {
        return isText(user.displayName, 1, 60) && (
          !changed().hasAny(['homeCity', 'homeLat', 'homeLon'])
          || (isText(user.homeCity, 1, 120) && isPosition(user.homeLat, user.homeLon))
        );
      }

      allow get: if isUser(userId);
      allow update: if writesAs(userId)
        && changed().hasOnly(['displayName', 'homeCity', 'homeLat', 'homeLon'])
        && isValid(request.resource.data);

      match /private/payout {
        allow get: if isUser(userId);
      }

      match /imports/{importId} {
        allow read: if isUser(userId);
      }

      match /moodSessions/{sessionId} {
        allow read: if isUser(userId);
      }
    }

    match /hostProfiles/{userId} {
      function isValid(profile) {
        return isText(profile.name, 1, 60)
          && isText(profile.bio, 0, 600)
          && isText(profile.avatarUrl, 0, 1000)
          && isOwnFileOrNone(profile.get('avatarKey', ''));
      }

      allow read: if signedIn();
      allow update: if writesAs(userId)
        && changed().hasOnly(['name', 'bio', 'avatarUrl', 'avatarKey'])
        && isValid(request.resource.data);
    }

    match /experiences/{id} {
      function hostFields() {
        return [
          'title', 'description', 'category', 'priceMinor', 'currency', 'durationMin', 'address',
          'lat', 'lon', 'timeZone', 'languages', 'cancelHoursBefore', 'status', 'videoId', 'revision'
        ];
      }

      function isValid(listing) {
        return isText(listing.title, 1, 80)
          && isText(listing.description, 1, 2000)
          && isCategory(listing.category)
          && isWhole(listing.priceMinor, 0, 10000000000)
          && listing.currency.matches('[A-Z]{3}')
          && isWhole(listing.durationMin, 1, 10080)
          && isText(listing.address, 1, 200)
          && isPosition(listing.lat, listing.lon)
          && listing.timeZone.matches('[A-Za-z0-9/_+-]{1,64}')
          && listing.languages.join(' ').matches('[a-z]{2}( [a-z]{2}){0,9}')
          && isWhole(listing.cancelHoursBefore, 0, 720)
          && (listing.videoId == null || isId(listing.videoId));
      }

      function hasReadyVideo(listing) {
        let video = getAfter(/databases/$(database)/documents/videos/$(listing.videoId)).data;
        return video.experienceId == id && video.status == 'ready';
      }

      // A new title or video needs a curator's eyes. A new currency or time zone needs the
      // server's, because rules can't tell a real one from one that would break the feed.
      function mayMove(before, after) {
        return after.status == 'archived'
          || (after.status == 'pending' && hasReadyVideo(after))
          || (after.status == before.status && after.status in ['draft', 'rejected'])
          || (
            after.status == 'approved' && before.status == 'approved'
            && !changed().hasAny(['title', 'videoId', 'currency', 'timeZone'])
          );
      }

      allow read: if (signedIn() && resource.data.status == 'approved')
        || isUser(resource.data.hostId)
        || hasRole('curator');
      allow create: if writesAs(request.resource.data.hostId)
        && hasRole('host')
        && isId(id)
        && request.resource.data.keys().hasOnly(hostFields().concat(['id', 'hostId', 'createdAt']))
        && request.resource.data.id == id
        && request.resource.data.status == 'draft'
        && request.resource.data.revision == 1
        && request.resource.data.createdAt == request.time
        && isValid(request.resource.data);
      allow update: if writesAs(resource.data.hostId)
        && changed().hasOnly(hostFields())
        && !('approvedAt' in resource.data && changed().hasAny(['category']))
        // A curator's verdict names a revision, so whatever awaits review gets a new one.
        && request.resource.data.revision - resource.data.revision
          in (request.resource.data.status == 'pending' ? [1] : [0, 1])
        && isValid(request.resource.data)
        && mayMove(resource.data, request.resource.data);
    }

    match /videos/{id} {
      function isValid(video) {
        return video.keys().hasOnly([
            'id', 'experienceId', 'hostId', 'storageKey', 'thumbnailKey', 'durationSec', 'status'
          ])
          && video.id == id
          && isWhole(video.durationSec, 5, 90)
          && isOwnFileOrNone(video.storageKey)
          && isOwnFileOrNone(video.thumbnailKey)
          && (video.status in ['uploading', 'failed'] || (video.status == 'ready' && video.storageKey != ''));
      }

      // A clip that an approved listing doesn't show has not been reviewed.
      function isShownBy(listing) {
        return listing.status == 'approved' && listing.videoId == id;
      }

      allow read: if isUser(resource.data.hostId)
        || (signedIn() && isShownBy(experience(resource.data.experienceId)))
        || hasRole('curator');
      allow create: if writesAs(request.resource.data.hostId)
        && isId(id)
        && isUser(getAfter(
          /databases/$(database)/documents/experiences/$(request.resource.data.experienceId)
        ).data.hostId)
        && isValid(request.resource.data);
      allow update: if writesAs(resource.data.hostId)
        && resource.data.status != 'ready'
        && changed().hasOnly(['storageKey', 'thumbnailKey', 'status'])
        && isValid(request.resource.data);
    }

    match /slots/{id} {
      allow read: if signedIn();
    }

    match /feedCells/{cell} {
      allow read: if signedIn();
    }

    match /bookings/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /coupons/{code} {
      allow read: if hasRole('curator');
    }
  }
}
