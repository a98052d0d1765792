import { useUnlessBusy } from './use-one-at-a-time'
import {
    FieldValues,
    UseFormProps,
    UseFormReturn,
    useForm,
} from 'react-hook-form'

/** `useForm`, submitting once at a time: by its button, by Enter or by both. */
export function useAppForm<Values extends FieldValues, Output = Values>(
    options: UseFormProps<Values, unknown, Output>,
): UseFormReturn<Values, unknown, Output> {
    const form = useForm(options)
    const unlessBusy = useUnlessBusy()
    return {
        ...form,
        handleSubmit: (onValid, onInvalid) => () =>
            unlessBusy(form.handleSubmit(onValid, onInvalid)),
    }
}
