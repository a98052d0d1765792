import { useAsk } from '@handball/hooks/use-ask'
import { dateText, isFarFrom, isoDateOf } from '@handball/utils/date-text'

/** Resolves to whether a date is meant. One far from today is usually a slip, so it asks. */
export function useConfirmDate(): (isoDate: string) => Promise<boolean> {
    const ask = useAsk()
    return async isoDate =>
        !isFarFrom(isoDate, Date.now()) ||
        ask({
            title: `Is the match on ${dateText(isoDate)}?`,
            message: `That is far from today, ${dateText(isoDateOf(Date.now()))}.`,
            yes: 'Use this date',
            no: 'Change it',
        })
}
