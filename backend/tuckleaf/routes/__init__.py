"""HTTP and WebSocket routes. Each opens its own database session and calls a service."""
