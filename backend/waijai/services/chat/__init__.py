"""Chats, their messages and the timeline."""
