rules_version = '2';

// The functions use the Admin SDK, which bypasses these rules. Whatever is not allowed here, such
// as synced records, AI results, usage counters, `role` and `plan`, is written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    // An empty document named by the SHA-256 of a deleted uid. A device that is signed out reads it
    // to learn that it must erase its copy. Listing is denied, so a reader must know the uid.
    match /deletedUsers/{userIdHash} {
      allow get;
    }

    match /users/{userId} {
      function isOwner() {
        // An ID token outlives its deleted account by up to an hour.
        return request.auth != null
          && request.auth.uid == userId
          && !exists(/databases/$(database)/documents/deletedUsers/$(hashing.sha256(userId).toHexString().lower()));
      }

      function isValidProfileUpdate(profile) {
        let changedKeys = profile.diff(resource.data).affectedKeys();
        return changedKeys.hasOnly(['displayName', 'dailyGoalMin', 'timezone'])
          && profile.displayName is string && profile.displayName.size() <= 200
          && profile.dailyGoalMin is int && profile.dailyGoalMin >= 5 && profile.dailyGoalMin <= 120
          && profile.timezone is string && profile.timezone.size() <= 64;
      }

      allow read: if isOwner();
      allow update: if isOwner() && isValidProfileUpdate(request.resource.data);

      match /{collection}/{document=**} {
        allow read: if isOwner();
      }
    }
  }
}
