import { fakeConverter } from 'react-native-html-to-pdf'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakeShareSheet } from 'react-native-share'
import { makePdf } from '@handball/services/reports/make-pdf'

const content = { title: '2027-01-09 Győr U17/1 - 100% 김', html: '<p>one</p>' }

beforeEach(() =>
    [fakeDisk, fakeShareSheet, fakeConverter].forEach(fake => fake.reset()),
)
afterEach(() => jest.useRealTimers())

it('shares an A4 file on white, named after the match', async () => {
    await (await makePdf(content)).share()
    expect(fakeConverter.calls).toMatchObject([
        { width: 595, height: 842, bgColor: '#ffffff' },
    ])
    expect(fakeShareSheet.shared).toMatchObject([
        {
            name: '2027-01-09 Győr U17 1 - 100 김.pdf',
            type: 'application/pdf',
            text: content.html,
        },
    ])
})

it('converts one PDF at a time, and keeps their files apart', async () => {
    const [one, two] = await Promise.all([
        makePdf(content),
        makePdf({ ...content, html: 'two' }),
    ])
    one.discard()
    await two.share()
    expect(fakeShareSheet.shared[0].text).toBe('two')
})

it('leaves no file once it is discarded', async () => {
    const pdf = await makePdf(content)
    expect(fakeDisk.files()).toHaveLength(1)
    pdf.discard()
    expect(fakeDisk.files()).toEqual([])
})

it('gives up on a converter that never answers, and works afterwards', async () => {
    jest.useFakeTimers()
    fakeConverter.willNeverAnswer()
    const outcomes = Promise.allSettled([makePdf(content), makePdf(content)])
    await jest.advanceTimersByTimeAsync(60_000)
    expect(await outcomes).toMatchObject([
        { reason: { message: 'it took too long' } },
        { status: 'fulfilled' },
    ])
})
