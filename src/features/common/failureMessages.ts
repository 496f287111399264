export const SAVE_FAILURE_MESSAGE =
  'That couldn’t be saved. Nothing has been lost. Check that your phone has free space, then try again.';

export const DELETE_FAILURE_MESSAGE =
  'That couldn’t be deleted. Check that your phone has free space, then try again.';
