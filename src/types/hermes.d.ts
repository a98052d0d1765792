// Hermes has `findLast`. Lint forbids `toSorted`, which it lacks.
/// <reference lib="es2023.array" />
