import { installMissingPackages, runTool } from './project.mjs'

installMissingPackages()
runTool('vite', ['build', '--logLevel', 'warn'])
