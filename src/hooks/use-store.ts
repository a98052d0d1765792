import { StoreDispatch, StoreState } from '@handball/store/types'
import { useDispatch, useSelector } from 'react-redux'

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>()
export const useStoreValue = useSelector.withTypes<StoreState>()
