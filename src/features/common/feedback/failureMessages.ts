export const SAVE_FAILURE_MESSAGE =
  'That couldn’t be saved. Nothing has been lost. Check that your phone has free space, then try again.';

export const DELETE_FAILURE_MESSAGE =
  'That couldn’t be deleted. Check that your phone has free space, then try again.';

/** Follows a banner's message when the phone's settings could not be opened. */
export const OPEN_SETTINGS_FAILURE_MESSAGE = 'Open your phone’s settings yourself.';
