let content = ''

export default {
    setString(text) {
        content = text
    },
    getString: async () => content,
}
