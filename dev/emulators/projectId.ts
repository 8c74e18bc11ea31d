/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real service. */
export const PROJECT_ID = 'demo-hitherto';
