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

    // A traveller's own lists, which the app edits through its outbox.
    match /users/{userId} {
      function isListingCopy(copy) {
        return isText(copy.title, 1, 80)
          && isCategory(copy.category)
          && isText(copy.get('posterKey', ''), 0, 300);
      }

      match /{list}/{id} {
        function isOwnList() {
          return list in ['wishlist', 'itineraries', 'itineraryItems', 'readMarkers'];
        }

        allow read: if isOwnList() && isUser(userId);
        allow delete: if isOwnList() && writesAs(userId);
      }

      match /wishlist/{id} {
        function isValid(item) {
          return item.keys().hasOnly([
              'id', 'userId', 'experienceId', 'savedAt', 'title', 'category', 'posterKey',
              'priceMinor', 'currency', 'durationMin'
            ])
            && isId(id) && item.id == id && item.experienceId == id && item.userId == userId
            && item.savedAt is timestamp
            && isListingCopy(item)
            && isWhole(item.priceMinor, 0, 10000000000)
            && item.currency.matches('[A-Z]{3}')
            && isWhole(item.durationMin, 1, 10080);
        }

        allow create, update: if writesAs(userId) && isValid(request.resource.data);
      }

      match /itineraries/{id} {
        function isValid(itinerary) {
          return itinerary.keys().hasOnly(['id', 'userId', 'title', 'startDate', 'days'])
            && isId(id) && itinerary.id == id && itinerary.userId == userId
            && isText(itinerary.title, 1, 80)
            && itinerary.startDate.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
            && isWhole(itinerary.days, 1, 30);
        }

        allow create, update: if writesAs(userId) && isValid(request.resource.data);
      }

      match /itineraryItems/{id} {
        function hasOnlyOwn(item, fields) {
          return item.keys().hasOnly(
            fields.concat(['id', 'itineraryId', 'dayIndex', 'position', 'note', 'sourceUrl'])
          );
        }

        function isPlace(item) {
          return hasOnlyOwn(item, ['placeName', 'placeLat', 'placeLon'])
            && isText(item.placeName, 1, 200)
            && isPosition(item.get('placeLat', 0), item.get('placeLon', 0));
        }

        function isListing(item) {
          return hasOnlyOwn(item, [
              'experienceId', 'title', 'category', 'posterKey', 'bookingId', 'startsAt', 'timeZone'
            ])
            && isId(item.experienceId)
            && isListingCopy(item)
            && (
              !item.keys().hasAny(['bookingId', 'startsAt', 'timeZone'])
              || (isText(item.bookingId, 1, 128) && item.startsAt is timestamp && isText(item.timeZone, 1, 64))
            );
        }

        function isValid(item) {
          return isId(id) && item.id == id && isId(item.itineraryId)
            && existsAfter(/databases/$(database)/documents/users/$(userId)/itineraries/$(item.itineraryId))
            && isWhole(item.dayIndex, 0, 29)
            && item.position is int
            && isText(item.get('note', ''), 0, 300)
            && (!('sourceUrl' in item) || (isText(item.sourceUrl, 1, 2000) && item.sourceUrl.matches('https://.+')))
            && ('placeName' in item ? isPlace(item) : isListing(item));
        }

        allow create, update: if writesAs(userId) && isValid(request.resource.data);
      }

      match /readMarkers/{id} {
        allow create, update: if writesAs(userId)
          && request.resource.data.keys().hasOnly(['id', 'readUntil'])
          && isText(id, 1, 200) && request.resource.data.id == id
          && request.resource.data.readUntil is timestamp;
      }

      match /private/receipts {
        allow get: if isUser(userId);
        allow create, update: if writesAs(userId)
          && request.resource.data.keys().hasOnly(['editIds'])
          && request.resource.data.editIds.size() <= 100
          && isText(request.resource.data.editIds.join(''), 1, 3600);
      }
    }

    match /conversations/{id} {
      function isParty(thread) {
        return isUser(thread.travellerId) || isUser(thread.hostId);
      }

      function isInThread() {
        return isParty(get(/databases/$(database)/documents/conversations/$(id)).data);
      }

      // A traveller listens to a thread before its first message has created it.
      function isNamedInId() {
        return isUser(id.split('~')[1]);
      }

      // Also after the listing is withdrawn, since its tickets stay good.
      function hostsPublished(hostId, listing) {
        return listing.hostId == hostId
          && (listing.status == 'approved' || 'approvedAt' in listing)
          && exists(/databases/$(database)/documents/users/$(hostId));
      }

      function isValid(thread) {
        return thread.keys().hasOnly([
            'id', 'travellerId', 'hostId', 'experienceId', 'lastMessageAt',
            'title', 'travellerName', 'hostName'
          ])
          && isId(thread.experienceId)
          && id == thread.experienceId + '~' + thread.travellerId && thread.id == id
          && thread.hostId != thread.travellerId
          && hostsPublished(thread.hostId, experience(thread.experienceId))
          && thread.lastMessageAt == request.time
          && isText(thread.title, 1, 80)
          && isText(thread.travellerName, 1, 60)
          && isText(thread.hostName, 1, 60);
      }

      allow get: if isNamedInId();
      allow read: if isParty(resource.data);
      allow create: if writesAs(request.resource.data.travellerId) && isValid(request.resource.data);

      match /messages/{messageId} {
        allow read: if isNamedInId() || isInThread();
        allow create: if writesAs(request.resource.data.senderId)
          && isInThread()
          && request.resource.data.keys().hasOnly(['clientId', 'senderId', 'text', 'sentAt'])
          && isId(request.resource.data.clientId)
          && isText(request.resource.data.text, 1, 1000)
          && request.resource.data.sentAt == request.time;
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
