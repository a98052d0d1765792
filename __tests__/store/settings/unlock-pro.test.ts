import { PRO } from '../../../fixtures/video-matches'
import { selectIsPro } from '@handball/store/selectors'
import { standInBilling } from '@handball/services/billing/stand-in-billing'
import { buyPro, restorePro } from '@handball/store/settings/unlock-pro'
import { storeOn, storeWith } from '../../../fixtures/test-store'

describe.each([
    ['buying', buyPro],
    ['restoring', restorePro],
])('%s', (_, request) => {
    test('unlocks Pro, also after a restart', async () => {
        const { store, storage } = await storeWith([])
        await store.dispatch(request(standInBilling('success')))
        const restarted = await storeOn(storage.values)
        expect(selectIsPro(restarted.store.getState())).toBe(true)
    })

    test.each([
        ['failure', undefined, /refused/],
        ['unreachable', undefined, /cannot be reached/],
        ['failure', PRO, /refused/],
        ['unreachable', PRO, /cannot be reached/],
    ])('changes nothing on %s (%#)', async (outcome, settings, cause) => {
        const { store } = await storeWith([], settings)
        await store.dispatch(request(standInBilling(outcome)))
        const { data, notice } = store.getState()
        expect(data.settings.entitlement).toEqual(settings?.entitlement)
        expect(notice).toEqual({
            tone: 'error',
            text: expect.stringMatching(cause),
        })
    })
})

test('an owner is not asked to pay again', async () => {
    const { store } = await storeWith([])
    const getProduct = async () => PRO.entitlement
    await store.dispatch(buyPro({ ...standInBilling('failure'), getProduct }))
    expect(selectIsPro(store.getState())).toBe(true)
})

test("a phone's release build gives Pro to nobody", async () => {
    jest.replaceProperty(global, '__DEV__', false)
    const {
        deviceBilling,
    } = require('@handball/services/billing/device-billing')
    jest.restoreAllMocks()
    await expect(deviceBilling('success').buy()).rejects.toThrow(/be reached/)
})
