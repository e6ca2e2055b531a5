import { createAction } from '@reduxjs/toolkit';

/** Whoever asked has no passcode, so slices drop all that says what the user looked at or typed. */
export const deviceErased = createAction('lock/deviceErased');
