"""The stylesheet, templates and response headers that every server-rendered page shares."""
