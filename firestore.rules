rules_version = '2';

// Only a document's owner writes it. Roles, records, rules and notices are written by the server
// alone. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function myClinic() {
      return request.auth.token.institutionId;
    }

    // An ID token outlives a suspension, so the staff document must agree with the claims.
    function isStaff() {
      return request.auth != null
        && request.auth.token.get('institutionId', null) is string
        && stored('staff', request.auth.uid).active
        && stored('staff', request.auth.uid).institutionId == myClinic();
    }

    function isStaffOf(institutionId) {
      return isStaff() && institutionId == myClinic();
    }

    function isAdminOf(institutionId) {
      return isStaffOf(institutionId)
        && request.auth.token.role == 'admin'
        && stored('staff', request.auth.uid).role == 'admin';
    }

    function periodStart() {
      let days = stored('institutions', myClinic()).displayPeriodDays;
      return request.time - duration.value(days, 'd');
    }

    // `revokedAt == null` makes a query filter on it. A default through get() would not.
    function consentStands(consent) {
      return consent.revokedAt == null && consent.lastActivityAt >= periodStart();
    }

    function clinicSees(patientId) {
      return isStaff() && consentStands(stored('consents', myClinic() + '_' + patientId));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.trim().size() > 0 && value.size() <= longest;
    }

    // No underscore, which joins the parts of a consent's id, and no slash.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function midnightOf(day) {
      return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]));
    }

    // A day that has begun somewhere: the earliest time zone is 14 hours ahead of UTC.
    function isPastDay(value) {
      return value is string
        && value.matches('(19|20)[0-9]{2}-[0-9]{2}-[0-9]{2}')
        && midnightOf(value).day() == int(value[8:10])
        && midnightOf(value) <= request.time + duration.value(14, 'h');
    }

    match /institutions/{institutionId} {
      function isValid(institution) {
        return isText(institution.name, 100)
          && institution.displayPeriodDays is int
          && institution.displayPeriodDays >= 1
          && institution.displayPeriodDays <= 365
          && institution.ehrAutoSend is bool;
      }

      allow get: if isStaffOf(institutionId);
      allow update: if isAdminOf(institutionId)
        && changesOnly(['name', 'displayPeriodDays', 'ehrAutoSend'])
        && isValid(request.resource.data);
    }

    match /staff/{uid} {
      allow get: if isUser(uid);
      allow read: if isStaffOf(resource.data.institutionId);
    }

    match /checkinTokens/{tokenId} {
      allow read: if isStaffOf(resource.data.institutionId);
    }

    match /patients/{patientId} {
      // Rules cannot loop. Only a list of strings comes back the same from a join and a split.
      function areAllergies(value) {
        return value is list
          && value.size() <= 30
          && (value.size() == 0
            || (isText(value.join('\n'), 2000) && value.join('\n').split('\n') == value));
      }

      function isValid(patient) {
        return hasExactly(
            patient,
            ['ownerUid', 'familyName', 'givenName', 'birthDate', 'sex', 'allergies', 'notes']
          )
          && isUser(patient.ownerUid)
          && isText(patient.familyName, 100)
          && isText(patient.givenName, 100)
          && isPastDay(patient.birthDate)
          && patient.sex in ['female', 'male', 'other', 'unknown']
          && areAllergies(patient.allergies)
          && (patient.notes == null || isText(patient.notes, 2000));
      }

      allow read: if isUser(resource.data.ownerUid);
      allow get: if clinicSees(patientId);
      allow create: if isId(patientId) && isValid(request.resource.data);
      allow update: if isUser(resource.data.ownerUid) && isValid(request.resource.data);

      match /history/{entryId} {
        function ownsPatient() {
          return isUser(stored('patients', patientId).ownerUid);
        }

        function mayOpen() {
          return clinicSees(patientId) || ownsPatient();
        }

        function hasTrueSource(entry) {
          return entry.source == 'patient'
            ? entry.institutionId == null && ownsPatient()
            : entry.source == 'handbook' && clinicSees(patientId) && entry.institutionId == myClinic();
        }

        function isValidEntry(entry) {
          return hasExactly(entry, [
              'productId', 'date', 'source', 'doseNumber', 'lot', 'institutionId', 'authorUid',
              'setAside'
            ])
            && isUser(entry.authorUid)
            && hasTrueSource(entry)
            && entry.productId.matches('[A-Za-z0-9_-]+')
            && exists(/databases/$(database)/documents/products/$(entry.productId))
            && isPastDay(entry.date)
            && entry.date >= stored('patients', patientId).birthDate
            && entry.doseNumber == null
            && entry.lot == null
            && entry.setAside == null;
        }

        allow read: if mayOpen();
        allow create: if isId(entryId) && isValidEntry(request.resource.data);
        allow update: if isUser(resource.data.authorUid)
          && resource.data.setAside == null
          && isValidEntry(request.resource.data);
        allow delete: if isUser(resource.data.authorUid) && mayOpen();
      }
    }

    match /consents/{consentId} {
      allow read: if isUser(resource.data.ownerUid);
      allow read: if isStaffOf(resource.data.institutionId) && consentStands(resource.data);
      // Consent is granted again only by a new scan.
      allow update: if isUser(resource.data.ownerUid)
        && changesOnly(['revokedAt'])
        && request.resource.data.revokedAt == request.time;
    }

    match /checkins/{checkinId} {
      function movesFrom(status) {
        return {
          'waiting': ['in_progress', 'done', 'cancelled'],
          'in_progress': ['waiting', 'done', 'cancelled'],
          'done': ['in_progress'],
          'cancelled': []
        }[status];
      }

      function isShown(checkin) {
        return isStaffOf(checkin.institutionId) && checkin.at >= periodStart();
      }

      allow read: if isUser(resource.data.ownerUid);
      allow read: if isShown(resource.data);
      allow update: if isShown(resource.data)
        && changesOnly(['status'])
        && request.resource.data.status in movesFrom(resource.data.status);
    }

    match /records/{recordId} {
      allow read: if isStaffOf(resource.data.institutionId);

      match /revisions/{revision} {
        allow read: if isStaffOf(resource.data.institutionId);
      }
    }

    match /products/{productId} {
      allow read: if request.auth != null;
    }

    match /rules/{version} {
      allow read: if isStaff();
    }

    match /recalledLots/{noticeId} {
      allow read: if isStaff();
    }

    match /notices/{noticeId} {
      allow get: if isStaff()
        && exists(/databases/$(database)/documents/noticeDeliveries/$(noticeId + '_' + myClinic()));
    }

    match /noticeDeliveries/{deliveryId} {
      allow read: if isStaffOf(resource.data.institutionId);
      allow update: if isStaffOf(resource.data.institutionId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /recallFollowUps/{followUpId} {
      allow read: if isUser(resource.data.toldUid);
      allow read: if isStaffOf(resource.data.institutionId);
      allow update: if isStaffOf(resource.data.institutionId)
        && changesOnly(['status'])
        && request.resource.data.status in ['to_contact', 'contacted', 'resolved'];
    }

    match /pushTokens/{tokenId} {
      function isValid(push) {
        return hasExactly(push, ['uid', 'institutionId', 'platform', 'token', 'language', 'updatedAt'])
          && isUser(push.uid)
          && isStaffOf(push.institutionId)
          && isText(push.token, 1000)
          && tokenId == push.uid + '_' + push.token
          && push.platform in ['android', 'ios']
          && push.language in ['en', 'ja']
          && push.updatedAt == request.time;
      }

      allow read, delete: if isUser(resource.data.uid);
      // Signing out must not fail because the server has already dropped a dead token.
      allow delete: if resource == null && isUser(tokenId.split('_')[0]);
      allow create, update: if isValid(request.resource.data);
    }
  }
}
