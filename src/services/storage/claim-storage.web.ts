import { BroadcastChannel, createLeaderElection } from 'broadcast-channel'

const election = createLeaderElection(
    new BroadcastChannel('handball-stats', { type: 'native' }),
)

/** Resolves once no other tab has the app open, and keeps later tabs waiting. */
export async function claimStorage(): Promise<void> {
    await election.awaitLeadership()
    // Otherwise the browser may evict the data when its disk fills.
    void navigator.storage?.persist()
}
