# Raise the version in every release that changes content.
version: 1
