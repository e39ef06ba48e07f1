import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { Contacts } from '../types';
import { toPermissionState } from './permissions';

export const contacts: Contacts = {
  getPermission: async () => toPermissionState(await getPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestPermissionsAsync()),
  async listContacts() {
    const records = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES] as const);
    return records.map((record) => ({
      name: record.fullName ?? '',
      phoneNumbers: record.phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
