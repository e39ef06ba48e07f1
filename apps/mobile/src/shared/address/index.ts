export { addressSchema, type AddressValues, formatAddress, toAddressValues } from './address';
export { AddressFields } from './address-fields';
