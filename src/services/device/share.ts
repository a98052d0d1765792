import { writeFile } from '@dr.pogodin/react-native-fs'
import type { ShareText, ShareTextFile } from './contracts'
import { openShareSheet, shareFromOutbox } from './share-sheet'

export const shareTextFile: ShareTextFile = ({ name, mimeType, text }) =>
    shareFromOutbox(name, mimeType, path => writeFile(path, text, 'utf8'))

export const shareText: ShareText = message => openShareSheet({ message })
