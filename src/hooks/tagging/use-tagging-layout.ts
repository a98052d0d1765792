import { TaggingLayout } from '@handball/layout/tagging/tagging-layout'
import { createContext, useContext } from 'react'

export const TaggingLayoutContext = createContext<TaggingLayout | undefined>(
    undefined,
)

export function useTaggingLayout(): TaggingLayout {
    const layout = useContext(TaggingLayoutContext)
    if (!layout) {
        throw new Error('This part belongs on the tagging screen.')
    }
    return layout
}
