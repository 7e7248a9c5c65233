rules_version = '2';

// The server writes everything here with the Admin SDK. Apps only listen.
service cloud.firestore {
  match /databases/{database}/documents {
    // A Firebase session outlives its token, so it counts only while our own session is listed.
    function sessionIsLive() {
      return request.auth != null
        && request.auth.token.session in get(/databases/$(database)/documents/access/$(request.auth.uid)).data.sessions;
    }

    function owns(ticketId) {
      return get(/databases/$(database)/documents/chats/$(ticketId)).data.ownerId == request.auth.uid;
    }

    match /chats/{ticketId}/messages/{messageId} {
      allow read: if sessionIsLive() && (request.auth.token.role == 'agent' || owns(ticketId));
    }
  }
}
