// The phones of the users that the server's seed creates.
export const MARINA_PHONE = '+5511987654321';
export const CARLA_PHONE = '+5521987650003';
export const ROSA_PHONE = '+5571987650005';
export const DIEGO_PHONE = '+5519987650006';
