// A phone starts from its own copy, and may be starting for a background task.
export {};
