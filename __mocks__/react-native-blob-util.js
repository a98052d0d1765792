import { readFile } from '@dr.pogodin/react-native-fs'

// Reads the same fake disk. As on Android, a byte-order mark stays in the text.
export default { fs: { readFile } }
