import { Settings } from '@handball/types/settings/settings'
import { StagedMatch } from '../fixtures/factories'
import { storedMatches } from '../fixtures/stored-matches'
import { Locator, Page } from '@playwright/test'

export const SIZES = {
    smallPhone: { width: 360, height: 640 },
    phone: { width: 390, height: 844 },
    phoneOnItsSide: { width: 844, height: 390 },
    tablet: { width: 1180, height: 820 },
}

/** Uses the browser build as a person would. Shared by tests, replay and benchmark. */
export class Driver {
    constructor(
        readonly page: Page,
        readonly url: string,
    ) {}

    /** Earlier screens stay in the DOM, so only what shows counts. */
    byId(testId: string | RegExp): Locator {
        return this.page.getByTestId(testId).filter({ visible: true })
    }

    /** Touches each control in turn. Where several share an id, the first. */
    async tap(...testIds: string[]) {
        for (const testId of testIds) {
            await this.byId(testId).first().tap()
        }
    }

    /** Taps each tab, also those that others reveal, and gives the texts found by test id. */
    async figuresOnAllTabs(testIds: RegExp) {
        const shown = (pattern: RegExp) =>
            this.byId(pattern).evaluateAll(all =>
                all.map(
                    one => [one.dataset.testid!, one.textContent!] as const,
                ),
            )
        const figures = new Map<string, string>()
        const tabs = new Map(await shown(/^tab-/))
        for (const [tab] of tabs) {
            await this.tap(tab)
            for (const [found, entries] of [
                [figures, await shown(testIds)],
                [tabs, await shown(/^tab-/)],
            ] as const) {
                entries.forEach(entry => found.set(...entry))
            }
        }
        return figures
    }

    async start() {
        await this.page.goto(this.url)
        await this.byId('home-new-match').waitFor()
    }

    /** Starts at Home on a device that holds these matches. */
    async startWith(
        stagedMatches: StagedMatch[],
        settings?: Partial<Settings>,
    ) {
        await this.start()
        await this.putStored(await storedMatches(stagedMatches, settings))
        await this.start()
    }

    /** Writes straight into async-storage's IndexedDB. */
    async putStored(values: Iterable<[string, string]>) {
        await this.page.evaluate(
            json =>
                new Promise((resolve, reject) => {
                    const opening = indexedDB.open('handball-stats')
                    opening.onsuccess = () => {
                        const writing = opening.result.transaction(
                            'entries',
                            'readwrite',
                        )
                        for (const [key, text] of JSON.parse(json)) {
                            writing.objectStore('entries').put(text, key)
                        }
                        writing.oncomplete = () =>
                            resolve(opening.result.close())
                        writing.onabort = () => reject(writing.error)
                    }
                }),
            JSON.stringify([...values]),
        )
    }

    async getStored(key: string): Promise<string | undefined> {
        return this.page.evaluate(
            wanted =>
                new Promise<string | undefined>(resolve => {
                    const opening = indexedDB.open('handball-stats')
                    opening.onsuccess = () => {
                        const reading = opening.result
                            .transaction('entries')
                            .objectStore('entries')
                            .get(wanted)
                        reading.onsuccess = () => resolve(reading.result)
                    }
                }),
            key,
        )
    }
}
