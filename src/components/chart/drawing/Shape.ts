import { memo } from 'react';
import { Path } from 'react-native-svg';

/** A path that a pan or zoom passes over while its outline stays the same. */
export default memo(Path);
