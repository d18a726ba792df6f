"""Business rules, called by routes and background jobs."""
