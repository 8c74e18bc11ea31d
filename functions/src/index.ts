import { deleteUserData } from './account/deleteUserData';
import { createEndpoint } from './http/createEndpoint';
import { synchronizeRecords } from './sync/synchronizeRecords';

export const syncRecords = createEndpoint('syncRecords', synchronizeRecords);
export const deleteMyData = createEndpoint('deleteMyData', deleteUserData);
