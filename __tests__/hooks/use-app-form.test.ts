import { useAppForm } from '@handball/hooks/use-app-form'
import { act, renderHook } from '@testing-library/react-native'

it('saves once for Enter and Save together, and again once that has ended', async () => {
    const save = jest.fn()
    const { result } = renderHook(() => useAppForm({ defaultValues: {} }))
    const submit = () => result.current.handleSubmit(save)()
    await act(() => Promise.all([submit(), submit()]))
    expect(save).toHaveBeenCalledTimes(1)
    await act(submit)
    expect(save).toHaveBeenCalledTimes(2)
})
